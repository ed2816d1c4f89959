import type { ImportSettings, ImportSummary, SheetTable } from '@kosmark/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  useAsyncAction,
  useService,
  useSync,
  useToday,
  type AsyncAction,
} from '../../../shared/hooks';
import { ApiClient } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { useDiscardConfirmation, useZodForm } from '../../../shared/ui';
import {
  createInitialValues,
  getSampleTable,
  importFormSchema,
  suggestMapping,
  type HeaderSelection,
  type ImportForm,
} from '../application/importForm';
import { commitImport, previewImport, type Register } from '../infrastructure/importsApi';

type Step =
  | { name: 'header' | 'columns' | 'defaults' }
  | { name: 'preview' | 'result'; settings: ImportSettings; summary: ImportSummary };

const PREVIOUS_STEPS: Partial<Record<Step['name'], Step>> = {
  columns: { name: 'header' },
  defaults: { name: 'columns' },
  preview: { name: 'defaults' },
};

export interface ImportWizardViewModel {
  register: Register;
  step: Step;
  form: ImportForm;
  header: HeaderSelection;
  /** Holds only the leading rows of the sheet. */
  table: SheetTable;
  selectHeader: (header: HeaderSelection) => void;
  confirmHeader: () => void;
  confirmColumns: () => Promise<void>;
  confirmDefaults: () => Promise<void>;
  previewRequest: AsyncAction<ImportSettings>;
  importRegister: (settings: ImportSettings) => Promise<void>;
}

export function useImportWizard(register: Register): ImportWizardViewModel {
  const api = useService(ApiClient);
  const navigation = useAppNavigation();
  const { runFullSync } = useSync();
  const today = useToday();
  const [initialValues] = useState(() => createInitialValues(register.sheets, today));
  const [step, setStep] = useState<Step>({ name: 'header' });
  const form = useZodForm(importFormSchema, initialValues);
  const [sheetIndex, headerRowNumber, headerRowCount] = useWatch({
    control: form.control,
    name: ['sheetIndex', 'headerRowNumber', 'headerRowCount'],
  });
  const header = { sheetIndex, headerRowNumber, headerRowCount };

  function openStep(nextStep: Step): void {
    form.clearErrors();
    setStep(nextStep);
  }

  const previousStep = PREVIOUS_STEPS[step.name];
  // Going back returns to the previous step, whereas a jump to another screen leaves the wizard.
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) =>
    previousStep && action.type !== 'POP_TO' ? openStep(previousStep) : navigation.dispatch(action),
  );
  useDiscardConfirmation(form.formState.isDirty && step.name === 'header');

  const previewRequest = useAsyncAction(async (settings: ImportSettings) => {
    const summary = await previewImport(api, register, settings);
    setStep({ name: 'preview', settings, summary });
  });

  async function importRegister(settings: ImportSettings): Promise<void> {
    const summary = await commitImport(api, register, settings);
    setStep({ name: 'result', settings, summary });
    void runFullSync();
  }

  /** One schema validates both steps, so the errors of a step wait until that step is submitted. */
  function handleFormErrors({ columns, units }: ImportForm['formState']['errors']): void {
    if (columns || units) {
      setStep({ name: 'columns' });
    } else if (step.name === 'columns') {
      openStep({ name: 'defaults' });
    }
  }

  function selectHeader(selectedHeader: HeaderSelection): void {
    const mapping = suggestMapping(register.sheets, selectedHeader);
    form.reset({ ...form.getValues(), ...mapping }, { keepDefaultValues: true });
  }

  return {
    register,
    step,
    form,
    header,
    table: getSampleTable(register.sheets, header),
    selectHeader,
    confirmHeader: () => openStep({ name: 'columns' }),
    confirmColumns: form.handleSubmit(() => openStep({ name: 'defaults' }), handleFormErrors),
    confirmDefaults: form.handleSubmit(previewRequest.runAction, handleFormErrors),
    previewRequest,
    importRegister,
  };
}
