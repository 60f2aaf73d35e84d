import { defineScene } from './defineScene';

const FILES = {
  en: 'Name,Phone,Birthday,Instrument,Client ID\nAoki Rin,090-0000-0001,3/7/1985,Piano,1\nZoë Tester,see memo,4/5/1990,Violin,2\n,090-0000-0003,,,3\nAoki Rin,090-0000-0001,,,4',
  ja: '氏名,フリガナ,電話番号,生年月日,担当,Client ID\n青木 凛,アオキ リン,9000000001,3/7/1985,森,1\n森 蒼空,モリ ソラ,不明,昭和55年1月2日,,2\n,,090-0000-0003,,,3\n青木　凛,,,,,4',
};

defineScene('import and export', { url: '/data-transfer' }, ({ capture }) =>
  capture('data-transfer'),
);

async function chooseFile({ page, t, tap }, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(t('dataTransfer.file.choose'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

defineScene('import of an unusable file', { url: '/import' }, async (scene) => {
  const { page, t, tap, capture } = scene;
  await capture('import-file');
  await chooseFile(scene, 'customers.xlsx', 'PK\x03\x04');
  await page.getByText(t('dataTransfer.fileProblems.workbook')).waitFor();
  await capture('import-file-refused');
  await chooseFile(scene, 'contacts.csv', 'Aoki Rin,090-0000-0001');
  await page.getByText(t('dataTransfer.mapping.noHeader')).waitFor();
  await capture('import-no-header');
  await tap('Aoki Rin');
  await capture('import-column-sheet');
});

defineScene('import', { url: '/import' }, async (scene) => {
  const { page, language, t, tap, capture } = scene;
  await chooseFile(scene, 'customers.csv', FILES[language]);
  await page.getByText('customers.csv').waitFor();
  await capture('import-columns');
  await page.getByRole('radio').first().click();
  await tap(t('dataTransfer.next'));
  await page.getByText(t('dataTransfer.preview.sample')).waitFor();
  await capture('import-preview');
  await tap(t('dataTransfer.preview.start', { count: 3 }));
  await page.getByText(t('dataTransfer.result.message')).waitFor();
  await capture('import-result');
});
