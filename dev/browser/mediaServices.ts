import { createFakeMediaServices, type FakeMediaServices } from '../mediaServices.fake';
import type { MemoryFiles } from '../memoryFiles';
import { createBrowserFileSystem } from './fileSystem';
import { createBrowserPhotos } from './photos';
import { createBrowserSharing } from './sharing';
import { createBrowserViewCapture } from './viewCapture';

export function createBrowserMediaServices(): FakeMediaServices {
  const files: MemoryFiles = new Map();
  return {
    ...createFakeMediaServices(files),
    fileSystem: createBrowserFileSystem(files),
    photos: createBrowserPhotos(),
    sharing: createBrowserSharing(files),
    viewCapture: createBrowserViewCapture(files),
  };
}
