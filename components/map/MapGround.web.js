// Importing react-native-maps blanks the page in a browser.
export { default } from './PlainMap';
