import { FULL_CROP, moveCorner, rotateCrop, toPixelRect } from './crop';

const TOP_LEFT = { vertical: 'top', horizontal: 'left' };

test('moving a corner changes only its two edges', () => {
  expect(moveCorner(FULL_CROP, TOP_LEFT, 0.25, 0.5)).toEqual({
    left: 0.25,
    top: 0.5,
    right: 1,
    bottom: 1
  });
});

test('a corner stays inside the photo', () => {
  expect(moveCorner(FULL_CROP, TOP_LEFT, -1, -1)).toEqual(FULL_CROP);
});

test('a corner cannot pass the opposite one', () => {
  expect(moveCorner(FULL_CROP, TOP_LEFT, 2, 2)).toMatchObject({ left: 0.85, top: 0.85 });
});

test('a quarter turn moves the top left region to the top right', () => {
  expect(rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 })).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5
  });
});

test('the pixel rectangle ends at the edge of a photo of odd size', () => {
  const rect = toPixelRect({ ...FULL_CROP, left: 0.5, top: 0.5 }, { width: 101, height: 51 });

  expect(rect).toEqual({ originX: 51, originY: 26, width: 50, height: 25 });
});
