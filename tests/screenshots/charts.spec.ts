import { defineScene } from './defineScene';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff Hubert Blaine the Second';

async function createCustomer({ page, t, tap }, name) {
  await page.getByLabel(t('customer.fields.name'), { exact: true }).fill(name);
  await page.getByLabel(t('customer.fields.alertNote')).fill('Diamine allergy. Use HC dye only.');
  await tap(t('common.save'));
  await tap(t('customer.detail.newChart'));
}

async function takePhoto({ t, tap }) {
  await tap(t('photo.add'));
  await tap(t('photo.take'));
  await tap(t('photo.camera.shutter'));
  await tap(t('photo.camera.use'));
}

defineScene('chart templates', { url: '/customer/edit' }, async (scene) => {
  const { page, t, tap, capture } = scene;
  await createCustomer(scene, LONG_NAME);
  await tap(t('common.save'));
  await capture('chart-edit-invalid');
  await tap(t('chart.templates.beauty'), 'radio');
  await page.getByLabel(t('chart.fields.formula')).fill('Ash beige 8, 20 min');
  await capture('chart-edit-beauty');
  await tap(t('chart.templates.chiro'), 'radio');
  await tap(/7$/, 'radio');
  await capture('chart-edit-chiro');
  await page.getByRole('button', { name: t('photo.add') }).scrollIntoViewIfNeeded();
  await capture('chart-edit-other-fields');
  await tap(t('common.save'));
  await tap(t('customer.detail.newChart'));
  await page.getByRole('button', { name: t('chart.previous.open') }).waitFor();
  await capture('chart-edit-with-previous');
  await tap(t('chart.previous.open'));
  await capture('chart-previous-sheet');
});

defineScene('chart photos', { url: '/customer/edit' }, async (scene) => {
  const { page, t, tap, capture } = scene;
  await createCustomer(scene, 'Sato Hana');
  await page.getByLabel(t('chart.body'), { exact: true }).fill('Took 3 cm off the ends.');
  await tap(t('photo.add'));
  await capture('photo-source-sheet');
  await tap(t('photo.take'));
  await capture('photo-camera');
  await tap(t('photo.camera.shutter'));
  await capture('photo-camera-review');
  await tap(t('photo.camera.use'));
  await takePhoto(scene);
  await takePhoto(scene);
  const thumbnailName = t('photo.position', { number: 2, total: 3 });
  await page.getByRole('button', { name: thumbnailName }).scrollIntoViewIfNeeded();
  await capture('chart-edit-photos');
  await tap(t('common.save'));
  await page.getByRole('button', { name: t('chart.templates.free') }).waitFor();
  await capture('chart-card-photos');
  await tap(thumbnailName);
  await capture('photo-viewer');
});

defineScene(
  'missing photo',
  { url: `/photos?hashes=${'a'.repeat(64)},${'b'.repeat(64)}` },
  ({ capture }) => capture('photo-viewer-missing'),
);
