import { defineScene } from './defineScene';

const FILES = {
  en: 'Name,Phone,Birthday,Instrument,Client ID\nAoki Rin,090-0000-0001,3/7/1985,Piano,1\nZoë Tester,see memo,4/5/1990,Violin,2\n,090-0000-0003,,,3',
  ja: '氏名,フリガナ,電話番号,生年月日,担当,Client ID\n青木 凛,アオキ リン,9000000001,3/7/1985,森,1\n森 蒼空,モリ ソラ,不明,昭和55年1月2日,,2\n,,090-0000-0003,,,3',
};

defineScene('import and export', { url: '/data-transfer' }, ({ capture }) =>
  capture('data-transfer'),
);

defineScene('import', { url: '/import' }, async ({ page, language, t, tap, capture }) => {
  async function chooseFile(name, content) {
    const fileChooser = page.waitForEvent('filechooser');
    await tap(t('dataTransfer.file.choose'));
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  await capture('import-file');
  await chooseFile('customers.xlsx', 'PK\x03\x04');
  await page.getByText(t('dataTransfer.fileProblems.workbook')).waitFor();
  await capture('import-file-refused');
  await chooseFile('contacts.csv', 'Aoki Rin,090-0000-0001');
  await page.getByText(t('dataTransfer.mapping.noHeader')).waitFor();
  await capture('import-no-header');
  await tap('Aoki Rin');
  await capture('import-column-sheet');
  await tap(t('dataTransfer.fields.skip'), 'radio');
  await tap(t('common.back'));
  await chooseFile('customers.csv', FILES[language]);
  await page.getByText('customers.csv').waitFor();
  await capture('import-columns');
  await page.getByRole('radio').first().click();
  await tap(t('dataTransfer.next'));
  await page.getByText(t('dataTransfer.preview.sample')).waitFor();
  await capture('import-preview');
  await tap(t('dataTransfer.preview.start', { count: 2 }));
  await page.getByText(t('dataTransfer.result.message')).waitFor();
  await capture('import-result');
});
