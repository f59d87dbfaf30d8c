import { createTemporaryFiles } from './temporaryFiles';

function setUpTemporaryFiles() {
  const clearTemporaryFiles = jest.fn(async () => undefined);
  const { retain, runExport } = createTemporaryFiles();
  return {
    clearTemporaryFiles,
    retain,
    runExport: (task = async () => undefined) => runExport({ clearTemporaryFiles }, task),
  };
}

test('each export deletes the files of the earlier ones', async () => {
  const { runExport, clearTemporaryFiles } = setUpTemporaryFiles();

  await runExport();
  await runExport();

  expect(clearTemporaryFiles).toHaveBeenCalledTimes(2);
});

test('an export keeps the file of one that is still running', async () => {
  const { runExport, clearTemporaryFiles } = setUpTemporaryFiles();
  void runExport(() => new Promise(() => undefined));

  await runExport();

  expect(clearTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('an export keeps retained files', async () => {
  const { runExport, retain, clearTemporaryFiles } = setUpTemporaryFiles();
  retain();

  await runExport();

  expect(clearTemporaryFiles).not.toHaveBeenCalled();
});

test('the file of a failed export is deleted by the next one', async () => {
  const { runExport, clearTemporaryFiles } = setUpTemporaryFiles();
  await runExport(() => Promise.reject(new Error('disk full'))).catch(() => undefined);

  await runExport();

  expect(clearTemporaryFiles).toHaveBeenCalledTimes(2);
});
