import writeWorkbook from 'write-excel-file/universal';
import type { NamedFile } from '../adapters/SystemMedia';
import { test } from '../testing/browser/fixtures';
import {
  enterText,
  getButton,
  getVisibleText,
  openProject,
  openTimelineUpdate,
  pressButton,
} from '../testing/browser/pageActions';

const REGISTER = `Roads and Buildings Division, Satara: works in progress (Rs. in lakh)
Work code|Name of work|Type|Sanctioned cost|Start date|Date of completion|Physical %|Expenditure|
|||||||Up to March|This year
RD/2024/031|Improvement of Medha–Kudal–Pachwad road with side drains, km 12/400 to 21/800, Taluka Jaoli|Road|555.26|07.06.2024|31.03.2027|62|210.4|96.75
BR/2024/006|कृष्णा नदीवरील भुईंज येथील मोठ्या पुलाचे बांधकाम|Bridge|1,842.5761125|25-Nov-2024|30/6/27|35|402|188.2
BL/2025/012|Construction of the sub-divisional office at Koregaon|Building|318|31.02.2025|30.09.2027|Started|-|22
RD/2024/031|Approach road to the rural hospital at Medha|Road|74.5|01.10.2025|30.06.2026|100|40|31.1
|Total||2790.3361125||||652.4|338.05`;

async function buildRegisterFile(): Promise<NamedFile> {
  const blob = await writeWorkbook([
    { sheet: 'Abstract', data: [['Abstract of works']] },
    { sheet: 'Works in progress', data: REGISTER.split('\n').map(line => line.split('|')) },
  ]).toBlob();
  return { fileName: 'Works register 2026.xlsx', bytes: new Uint8Array(await blob.arrayBuffer()) };
}

test('import', async ({ openPhone, server }) => {
  const phone = await openPhone({
    user: await server.createUser('admin', { name: 'Sanjay Deshmukh' }),
  });
  const { page } = phone;

  async function captureStep(text: string, name: string): Promise<void> {
    await getVisibleText(page, text).scrollIntoViewIfNeeded();
    await phone.captureScreenshot(`import-${name}`);
  }

  await pressButton(page, 'Profile');
  await pressButton(page, /^Import projects/);
  await captureStep('Choose file', 'file');
  await phone.chooseFiles(getButton(page, 'Choose file'), [
    { fileName: 'Register.xls', bytes: new Uint8Array([0xd0, 0xcf, 0x11, 0xe0]) },
  ]);
  await captureStep('old .xls file', 'file-refused');

  await phone.stallRequests('/imports');
  await phone.chooseFiles(getButton(page, 'Choose file'), [await buildRegisterFile()]);
  await captureStep('Reading the file', 'file-busy');
  await phone.changeSettings({ isOnline: false });
  await captureStep('You are offline', 'file-offline');
  await phone.restoreRequests();
  await phone.changeSettings({ isOnline: true });
  await phone.chooseFiles(getButton(page, 'Choose file'), [await buildRegisterFile()]);
  await captureStep('Confirm the headings', 'header');
  await pressButton(page, 'Continue');
  await captureStep('Match the columns', 'columns');
  await pressButton(page, /^Code:/);
  await phone.captureScreenshot('import-column-options');
  await pressButton(page, 'Close');
  await captureStep('Progress is written as', 'opening-figures');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview');
  await captureStep('Check: Scheme', 'defaults-invalid');
  await enterText(page, 'Scheme', 'State Road Fund');
  await captureStep('Reports include them', 'options');

  await pressButton(page, 'Preview');
  await captureStep('Check and import', 'preview');
  await phone.changeSettings({ isOnline: false });
  await captureStep('has the same code', 'preview-offline');
  await phone.changeSettings({ isOnline: true });
  await phone.failRequests('/imports');
  await pressButton(page, 'Import 2 projects');
  await captureStep('The server could not be reached', 'preview-error');
  await phone.restoreRequests();
  await pressButton(page, 'Import 2 projects');
  await getVisibleText(page, '2 projects imported').waitFor();
  await pressButton(page, 'New · 2');
  await captureStep('2 projects imported', 'result');

  await pressButton(page, 'View projects');
  await openProject(page, 'RD/2024/031', 'Progress');
  await phone.captureScreenshot('progress-imported');
  await openTimelineUpdate(page);
  await phone.captureScreenshot('update-imported');
});
