import { createFakeAuthentication, type FakeAuthentication } from './authentication.fake';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem.fake';
import type { MemoryFiles } from './memoryFiles';
import { createFakePhotos, type FakePhotos } from './photos.fake';
import { createFakePrinting, type FakePrinting } from './printing.fake';
import { createFakeSharing, type FakeSharing } from './sharing.fake';
import { createFakeSystemSettings, type FakeSystemSettings } from './systemSettings.fake';
import { createFakeViewCapture, type FakeViewCapture } from './viewCapture.fake';

export interface FakeMediaServices {
  fileSystem: FakeFileSystem;
  photos: FakePhotos;
  sharing: FakeSharing;
  printing: FakePrinting;
  viewCapture: FakeViewCapture;
  authentication: FakeAuthentication;
  systemSettings: FakeSystemSettings;
}

export function createFakeMediaServices(files: MemoryFiles = new Map()): FakeMediaServices {
  return {
    fileSystem: createFakeFileSystem(files),
    photos: createFakePhotos(),
    sharing: createFakeSharing(files),
    printing: createFakePrinting(files),
    viewCapture: createFakeViewCapture(files),
    authentication: createFakeAuthentication(),
    systemSettings: createFakeSystemSettings(),
  };
}
