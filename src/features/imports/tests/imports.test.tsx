import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/app/renderApp';
import {
  enterText,
  pressButton,
  pressRadio,
  selectOption,
} from '../../../../dev/testing/app/screenActions';
import { startAppDivision } from '../../../../dev/testing/app/startAppDivision';

const REGISTER = `Register of works

Code;Name of work;Type;Cost (Rs. lakh);Start date;Target date
BR/7;Bridge at Kanher;Bridge;125.5;07.06.2022;7/6/24
BR/7;Approaches at Kanher;Road;20;07.06.2022;7/6/24
BL/3;Health centre at Limb;Building;40;31.02.2022;7/6/24
RD/2026/014;Wai road;Road;100;07.06.2022;7/6/24
;Total;;285.5;;`;

async function chooseFile(bytes = new TextEncoder().encode(REGISTER)) {
  const { server, admin } = await startAppDivision();
  const { device } = await renderApp(server, { user: admin });
  await pressButton('Profile');
  await pressButton(/^Import projects/);
  device.documentPicker.enqueueResult({ fileName: 'Register.csv', bytes });
  await pressButton('Choose file');
  return server;
}

async function openDefaults() {
  const server = await chooseFile();
  await pressButton('Continue');
  await screen.findByText('Match the columns');
  await pressButton('Continue');
  await screen.findByText('Set the defaults');
  return server;
}

async function openPreview() {
  const server = await openDefaults();
  await enterText('Scheme', 'NABARD');
  await pressButton('Preview');
  await screen.findByText('Check and import');
  return server;
}

describe('the import screen', () => {
  test('adds an imported project to the project list', async () => {
    await openPreview();

    await pressButton('Import 1 project');
    await pressButton('View projects');

    expect(await screen.findByRole('button', { name: /Bridge at Kanher/ })).toHaveTextContent(
      /Location not set/,
    );
  });

  test('previews the total cost without the subtotal row', async () => {
    await openPreview();

    expect(screen.getByText('₹2,85,50,000')).toBeOnTheScreen();
  });

  test('previews the row number and cause of a rejected row', async () => {
    await openPreview();

    expect(await screen.findByText('Row 6')).toBeOnTheScreen();
    expect(screen.getByText(/^Start date “31.02.2022” is not a real date/)).toBeOnTheScreen();
  });

  test('previews a repeated code as new after the policy changes to suffix', async () => {
    await openPreview();

    await pressButton('Back');
    await selectOption('Codes repeated in the file', /^Number the repeats/);
    await pressButton('Preview');
    await pressButton('New · 2');

    expect(await screen.findByText('BR/7 (2)')).toBeOnTheScreen();
  });

  test('imports on a retry after a connection failure', async () => {
    const server = await openPreview();
    await server.setFaults({ status: 503, pathPrefix: '/imports' });
    await pressButton('Import 1 project');
    await screen.findByText(/^The server could not be reached/);
    await server.setFaults({});

    await pressButton('Import 1 project');

    expect(await screen.findByText('1 project imported')).toBeOnTheScreen();
  });

  test('requires a default for a required field without a column', async () => {
    await openDefaults();

    await pressButton('Preview');

    expect(await screen.findByText('Check: Scheme')).toBeVisible();
  });

  test('requires a unit when the file names none', async () => {
    await chooseFile(new TextEncoder().encode('Code,Name,Cost\nA,Road,125'));
    await pressButton('Continue');

    await pressButton('Continue');

    expect(await screen.findByText('Check: Sanctioned cost')).toBeVisible();
  });

  test('warns when the selected unit differs from the title', async () => {
    await chooseFile();
    await pressButton('Continue');

    await selectOption('Sanctioned cost is in', 'Rupees');

    expect(
      await screen.findByText('The file says that this is in lakh. 125.5 is read as ₹125.50.'),
    ).toBeVisible();
  });

  test('suggests the columns again for another header row', async () => {
    await chooseFile(new TextEncoder().encode('Code,Name,Cost\nName,Work code,Remarks\nRoad,A,'));

    await pressRadio(/Work code/);
    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Code: B · Work code' })).toBeVisible();
  });

  test('names the fix for an XLS file', async () => {
    await chooseFile(new Uint8Array([0xd0, 0xcf, 0x11, 0xe0]));

    expect(await screen.findByText(/old \.xls file.*save it as Excel Workbook/)).toBeVisible();
  });

  test('refuses a file one byte above 10 MB', async () => {
    await chooseFile(new Uint8Array(10_485_761));

    expect(await screen.findByText('The file is too large. The limit is 10 MB.')).toBeVisible();
  });
});
