import { createDeviceServices } from '../src/services/deviceServices';
import { PHOTO_VARIANTS } from '../src/services/fileNames';
import { registerWidgets } from '../src/widgets/registerWidgets';
import type { DevPlatform } from './devEnvironment';
import { createSampleJpeg, SAMPLE_JPEG_SIZE } from './sampleJpeg';

export function createPhonePlatform(): DevPlatform {
  registerWidgets();
  const services = createDeviceServices();
  const sampleIds: string[] = [];
  return {
    services,
    createSamplePhoto() {
      const id = services.random.createId();
      sampleIds.push(id);
      for (const variant of PHOTO_VARIANTS) {
        void services.photos.writeBytes(id, variant, createSampleJpeg(id));
      }
      return { id, ...SAMPLE_JPEG_SIZE };
    },
    clearSamplePhotos: () => services.photos.remove(sampleIds.splice(0)),
    initialOptions: {},
  };
}
