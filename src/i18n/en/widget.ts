export const widgetStrings = {};
