// Puts a phone's FormData in place of Node's. Import it first: axios notes the class as it loads.
import NativeFormData from 'react-native/Libraries/Network/FormData';

globalThis.FormData = NativeFormData;
