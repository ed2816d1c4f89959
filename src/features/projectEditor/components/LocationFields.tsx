import { getCoordinates } from '@kosmark/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Spline from 'lucide-react-native/icons/spline';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button, Field, Notice, PickerButton, TextField } from '../../../shared/ui';
import { SiteMap } from '../../map';
import { canHaveAlignment, type ProjectForm } from '../application/projectForm';
import { useEditedSite } from '../hooks/useEditedSite';
import { useLocationRequest } from '../hooks/useLocationRequest';
import { describeAlignment } from './describeAlignment';
import { AlignmentSheet, PinSheet } from './SiteMapSheets';

export function LocationFields({ form }: { form: ProjectForm }): ReactElement {
  const editedSite = useEditedSite(form);
  const location = useLocationRequest(editedSite.setPin);
  const { errors } = useFormState({ control: form.control });
  const [openSheet, setOpenSheet] = useState<'pin' | 'alignment' | null>(null);
  const { site } = editedSite;
  const hasAlignment = site.alignmentPoints.length > 0;

  return (
    <>
      {getCoordinates(site) && <SiteMap site={site} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon={MapPin}
          label="Drop a pin"
          className="grow"
          onPress={() => setOpenSheet('pin')}
        />
        <Button
          variant="outline"
          icon={LocateFixed}
          label="Use my location"
          className="grow"
          isBusy={location.state === 'locating'}
          onPress={location.requestLocation}
        />
      </View>
      {location.state === 'denied' && (
        <Notice
          tone="warning"
          icon={LocateOff}
          message="Kosmark is not allowed to use your precise location."
          action={{ label: 'Open settings', onPress: location.openSettings }}
        />
      )}
      {location.state === 'timed_out' && (
        <Notice
          tone="warning"
          icon={LocateOff}
          message="No accurate position was found. Try again outdoors, or drop a pin."
        />
      )}
      <TextField
        form={form}
        name="coordinates"
        label="Latitude, longitude"
        placeholder="Such as 17.6805, 74.0183"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        nextField="siteRadiusM"
      />
      <TextField
        form={form}
        name="siteRadiusM"
        label="Site radius in metres"
        hint={`An update made farther than this from the ${hasAlignment ? 'alignment' : 'pin'} is flagged Off-site.`}
        inputMode="numeric"
      />
      {(hasAlignment || canHaveAlignment(site.workType)) && (
        <Field
          label="Alignment (optional)"
          hint="With a line, an officer is on site anywhere along the work."
          errorMessage={errors.alignmentPoints?.message}
        >
          <PickerButton
            label="Alignment"
            icon={Spline}
            valueText={hasAlignment ? describeAlignment(site.alignmentPoints) : undefined}
            placeholder="Draw on the map"
            hasError={errors.alignmentPoints !== undefined}
            onPress={() => setOpenSheet('alignment')}
          />
        </Field>
      )}
      {openSheet === 'pin' && <PinSheet {...editedSite} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'alignment' && (
        <AlignmentSheet {...editedSite} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
