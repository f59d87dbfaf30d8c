export const APP_NAME = 'Zwölfnacht';
export const URL_SCHEME = 'zwoelfnacht';

/** Links a widget's native declaration in the app config to its layout. */
export const WIDGET_NAME = 'NightWidget';
