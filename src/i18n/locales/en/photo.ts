export const photo = {
  add: 'Add photo',
  change: 'Change photo',
  remove: 'Remove photo',
  removeNumber: 'Remove photo {{number}}',
  take: 'Take a photo',
  choose: 'Choose from library',
  view: 'View photo',
  position: 'Photo {{number}} of {{total}}',
  counter: '{{number}} / {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  saving: 'Adding photo',
  missing: 'This photo is not on this phone',
  missingHint: 'Restoring a backup that has it brings it back.',
  unreadable_one: 'A photo could not be read and was not added.',
  unreadable_other: '{{count}} photos could not be read and were not added.',
  recovered: 'The photo you chose before Najimi restarted has been added.',
  camera: {
    title: 'Camera',
    shutter: 'Take photo',
    flip: 'Switch camera',
    retake: 'Retake',
    use: 'Use photo',
    preview: 'The photo you took',
    unavailable:
      'The camera could not start. Close other apps that use it, or choose a photo from the library.',
  },
  denied: {
    camera: {
      title: 'Allow access to the camera',
      message: 'To take photos, open Settings and turn on Camera for Najimi.',
    },
    library: {
      title: 'Allow access to your photos',
      message: 'To choose photos, open Settings and turn on Photos for Najimi.',
    },
  },
} as const;
