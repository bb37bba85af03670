// Hermes lacks these APIs, or implements them only in part.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
