import type { Project } from '@kosmark/domain';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FilterBar, FilterChip, TextField } from '../../../shared/ui';
import { listSuggestions } from '../application/listSuggestions';
import type { ProjectForm } from '../application/projectForm';

interface SuggestionFieldProps {
  form: ProjectForm;
  name: 'scheme' | 'contractor';
  label: string;
  nextField: 'contractor' | 'sanctionedCost';
  projects: Project[];
}

/** Offers the values of other projects, so that the summary does not split one over several spellings. */
export function SuggestionField({ projects, ...fieldProps }: SuggestionFieldProps): ReactElement {
  const { form, name } = fieldProps;
  const typedText = useWatch({ control: form.control, name }) ?? '';
  const suggestions = listSuggestions(compact(projects.map(project => project[name])), typedText);
  return (
    <View>
      <TextField {...fieldProps} autoCapitalize="words" autoCorrect={false} />
      {suggestions.length > 0 && (
        <View className="-mx-4 -mb-3 -mt-1">
          <FilterBar>
            {suggestions.map(suggestion => (
              <FilterChip
                key={suggestion}
                label={suggestion}
                isActive={false}
                onPress={() =>
                  form.setValue(name, suggestion, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </FilterBar>
        </View>
      )}
    </View>
  );
}
