import {
  appendFile,
  pickPdf,
  pickPhoto,
  pickSpreadsheet,
  wipeDownloads,
} from 'services/device/files';
import {device} from '../../support/device';
import {describeOnPhones} from '../../support/device/platforms';

const bytes = Buffer.from('%PDF-1.7 a note from the doctor');
const note = {name: 'Baja médica.pdf', type: 'application/pdf', bytes};

async function upload(file) {
  const form = new FormData();
  appendFile(form, 'file', file);
  const part = form.get('file');
  return {
    name: decodeURIComponent(part.name),
    type: part.type,
    bytes: Buffer.from(await part.arrayBuffer()),
  };
}

describeOnPhones((platform) => {
  const android = platform === 'android';

  test('a PDF lent by the picker (content:// on Android) is kept, and can be sent twice', async () => {
    device.pickedDocument = note;
    const file = await pickPdf();
    expect(device.pickers[0].type).toEqual([
      android ? 'application/pdf' : 'com.adobe.pdf',
    ]);
    expect(file).toMatchObject({name: note.name, sizeBytes: bytes.length});
    expect(file.content).toMatch(/^file:.*\/cache\//);
    expect(await upload(file)).toEqual(note);
    expect(await upload(file)).toEqual(note);
  });

  test('a file whose provider tells nothing about it can still be sent', async () => {
    device.pickedDocument = {name: null, type: null, size: null, bytes};
    const file = await pickPdf();
    expect(file.sizeBytes).toBeNull();
    expect(await upload(file)).toEqual({
      name: 'file',
      type: 'application/octet-stream',
      bytes,
    });
  });

  test('a name that reads like a path stays a name', async () => {
    device.pickedDocument = {...note, name: '../../03/2026 "final".pdf'};
    expect((await upload(await pickPdf())).name).toBe('03 2026  final.pdf');
  });

  test('the spreadsheet picker offers CSV and Excel files', async () => {
    await pickSpreadsheet();
    expect(device.pickers[0].type).toEqual(
      expect.arrayContaining(
        android
          ? [
              'text/csv',
              'text/comma-separated-values',
              'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
            ]
          : [
              'public.comma-separated-values-text',
              'org.openxmlformats.spreadsheetml.sheet',
            ],
      ),
    );
  });

  test('a cancelled picker gives nothing, and is no error', async () => {
    const picks = [
      pickPdf(),
      pickSpreadsheet(),
      pickPhoto('library'),
      pickPhoto('camera'),
    ];
    expect(await Promise.all(picks)).toEqual([null, null, null, null]);
  });

  test('a document or photo that cannot be read is reported', async () => {
    device.pickedDocument = device.pickedPhoto = {...note, bytes: null};
    await expect(pickPdf()).rejects.toMatchObject({problem: 'unreadable'});
    await expect(pickPhoto('library')).rejects.toMatchObject({
      problem: 'unreadable',
    });
  });

  test('a phone without a camera says so', async () => {
    device.hasCamera = false;
    await expect(pickPhoto('camera')).rejects.toMatchObject({
      problem: 'noCamera',
    });
  });

  test.each(['library', 'camera'])(
    'F1 a HEIC photo from the %s is scaled and sent as JPEG',
    async (source) => {
      device.pickedPhoto = {name: 'IMG_0042.heic', type: 'image/heic', bytes};
      const file = await pickPhoto(source);
      expect(device.pickers).toEqual([
        {mediaType: 'photo', maxWidth: 1600, maxHeight: 1600, quality: 0.8},
      ]);
      expect(await upload(file)).toEqual({
        name: 'photo.jpg',
        type: 'image/jpeg',
        bytes,
      });
    },
  );

  test('a screenshot, which the library only scales, is sent as the PNG that it is', async () => {
    device.pickedPhoto = {name: 'Screenshot.png', type: 'image/png', bytes};
    expect(await upload(await pickPhoto('library'))).toEqual({
      name: 'photo.png',
      type: 'image/png',
      bytes,
    });
  });

  test('A7 signing out removes the copies of picked files', async () => {
    device.pickedDocument = note;
    device.pickedPhoto = {name: 'note.jpg', type: 'image/jpeg', bytes};
    await pickPdf();
    await pickPhoto('camera');
    expect(device.cachedFiles()).toEqual(
      expect.arrayContaining([note.name, 'photo.jpg']),
    );
    await wipeDownloads();
    expect(device.cachedFiles()).toEqual([]);
  });
});
