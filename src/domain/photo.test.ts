import { limitPhotoSize, parsePhotoHashes } from './photo';

describe('limitPhotoSize', () => {
  it.each([
    [4032, 3024, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [800, 600, 800, 600],
    [20_000, 4, 1600, 1],
  ])('scales %i × %i to %i × %i', (width, height, expectedWidth, expectedHeight) => {
    expect(limitPhotoSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('parsePhotoHashes', () => {
  it('drops text that is not a SHA-256 hash', () => {
    const hash = 'ab'.repeat(32);

    expect(parsePhotoHashes(`../najimi.db,${hash},`)).toEqual([hash]);
  });
});
