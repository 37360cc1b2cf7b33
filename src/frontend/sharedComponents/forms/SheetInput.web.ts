// The sheet's own input needs focus APIs that react-native-web lacks, and browsers move for the keyboard by themselves.
export {TextInput as SheetInput} from 'react-native';
