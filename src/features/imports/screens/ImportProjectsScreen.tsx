import type { ReactElement } from 'react';
import { ColumnsStep } from '../components/ColumnsStep';
import { DefaultsStep } from '../components/DefaultsStep';
import { FileStep } from '../components/FileStep';
import { HeaderStep } from '../components/HeaderStep';
import { PreviewStep, ResultStep } from '../components/SummarySteps';
import { useImportWizard } from '../hooks/useImportWizard';
import { useRegisterPicker } from '../hooks/useRegisterPicker';
import type { Register } from '../infrastructure/importsApi';

interface ImportWizardProps {
  register: Register;
  onChangeFile: () => void;
}

function ImportWizard({ register, onChangeFile }: ImportWizardProps): ReactElement {
  const wizard = useImportWizard(register);
  const { step } = wizard;
  switch (step.name) {
    case 'header':
      return <HeaderStep wizard={wizard} onChangeFile={onChangeFile} />;
    case 'columns':
      return <ColumnsStep wizard={wizard} />;
    case 'defaults':
      return <DefaultsStep wizard={wizard} />;
    case 'preview':
      return (
        <PreviewStep summary={step.summary} onImport={() => wizard.importRegister(step.settings)} />
      );
    case 'result':
      return <ResultStep summary={step.summary} />;
  }
}

export function ImportProjectsScreen(): ReactElement {
  const picker = useRegisterPicker();
  return picker.register ? (
    <ImportWizard register={picker.register} onChangeFile={picker.clearRegister} />
  ) : (
    <FileStep picker={picker} />
  );
}
