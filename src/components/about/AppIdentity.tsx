import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { APP_NAME } from '../../constants/app';
import { APP_TAGLINE } from '../../content/about';
import { HeroTitle } from '../common';

export function AppIdentity(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <HeroTitle overline={version && `Version ${version}`} title={APP_NAME} subtitle={APP_TAGLINE} />
  );
}
