// The Swift and Kotlin widgets repeat these values; test/native/ checks that they agree.
export const APPLICATION_ID = "app.minutebook";
export const APP_GROUP = `group.${APPLICATION_ID}`;
export const URL_SCHEME = "minutebook";
export const WIDGET_URL = `${URL_SCHEME}://home`;
export const WIDGET_TIMELINE_KEY = "timeline";
