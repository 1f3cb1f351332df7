// react-native-calendars exports this untyped package as `LocaleConfig`.
declare module 'xdate' {
  export default class XDate {
    static locales: Record<string, { monthNames: string[] }>;
    static defaultLocale: string;
  }
}
