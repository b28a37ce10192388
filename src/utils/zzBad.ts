import {Bell} from 'lucide-react-native';
import '../../test/fakes/phoneState';
import '../store/selectors';
import '../native/specs/NativeJotbellDevice';
export const a = [Bell,new Date().getHours(), window]; Promise.resolve(); const b=1;
