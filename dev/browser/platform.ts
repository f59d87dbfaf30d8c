import * as v from 'valibot';
import { createDeviceRandom } from '../../src/services/random';
import { createDeviceStorage } from '../../src/services/storage';
import type { DevPlatform } from '../devEnvironment';
import { type DevOptions, devOptionsSchema } from '../devOptions';
import { createFakeServices } from '../services.fake';
import { imitatePhone } from './imitatePhone';
import { createBrowserMediaServices } from './mediaServices';

/** Removes the dev options from the URL, so that a reload does not replace the data again. */
function takeUrlOptions(): DevOptions {
  const url = new URL(location.href);
  const options = v.parse(devOptionsSchema, Object.fromEntries(url.searchParams));
  Object.keys(options).forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return options;
}

export function createBrowserPlatform(): DevPlatform {
  imitatePhone();
  const media = createBrowserMediaServices();
  return {
    services: {
      ...createFakeServices(),
      ...media,
      random: createDeviceRandom(),
      storage: createDeviceStorage(),
    },
    createSamplePhoto: media.photos.createSamplePhoto,
    clearSamplePhotos: () => media.photos.remove(media.photos.getStoredIds()),
    initialOptions: takeUrlOptions(),
  };
}
