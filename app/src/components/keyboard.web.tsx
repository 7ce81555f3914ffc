// A browser makes room for the keyboard itself. The library would do nothing here but bring Reanimated with it.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from 'react-native';
