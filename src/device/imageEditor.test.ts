import { createImageEditor } from './imageEditor';

const mockImage = { width: 3000, height: 4000, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = {
  rotate: jest.fn(),
  crop: jest.fn(),
  resize: jest.fn(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const imageEditor = createImageEditor();
const uri = 'file:///cache/photo.heic';

beforeEach(() => jest.clearAllMocks());

test('rotates clockwise by the given degrees', async () => {
  await imageEditor.edit(uri, { rotation: 270 });

  expect(mockContext.rotate).toHaveBeenCalledWith(270);
});

test('clamps a crop to the rendered image', async () => {
  await imageEditor.edit(uri, { crop: { x: 0.5, y: 0.5, width: 0.6, height: 0.25 } });

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 1500,
    originY: 2000,
    width: 1500,
    height: 1000,
  });
});

test('resizes a portrait image by its height only', async () => {
  await imageEditor.edit(uri, { maxLongEdge: 2000 });

  expect(mockContext.resize.mock.calls).toEqual([[{ height: 2000 }]]);
});

test('resizes a landscape crop by its width only', async () => {
  await imageEditor.edit(uri, { crop: { x: 0, y: 0, width: 1, height: 0.5 }, maxLongEdge: 2000 });

  expect(mockContext.resize.mock.calls).toEqual([[{ width: 2000 }]]);
});

test('does not enlarge a small image', async () => {
  await imageEditor.edit(uri, { maxLongEdge: 5000 });

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('saves a JPEG by default', async () => {
  await imageEditor.edit(uri);

  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

test('releases the bitmaps when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(imageEditor.edit(uri)).rejects.toThrow();

  expect(mockContext.release).toHaveBeenCalledTimes(1);
  expect(mockImage.release).toHaveBeenCalledTimes(2);
});
