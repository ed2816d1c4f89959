import { enterText, pressButton, selectDate, selectOption } from './screenActions';

/** Opens the editor from the project list and fills every required field but the location. */
export async function fillNewProject(code: string, cost = '1,00,00,000'): Promise<void> {
  await pressButton('New project');
  await enterText('Code', code);
  await enterText('Name of work', 'Approach road to Limb');
  await selectOption('Work type', 'Road');
  await enterText('Scheme', 'District Plan');
  await enterText('Sanctioned cost', cost);
  await selectDate('Start date', '2027-01-01');
  await selectDate('Target date', '2027-04-11');
}
