import Search from 'lucide-react-native/icons/search';
import { palette } from '../../theme';
import TextField, { type TextFieldProps } from './TextField';

const icon = <Search size={18} color={palette.secondary} />;

type Props = Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'testID'
>;

export default function SearchField(props: Props) {
  return <TextField {...props} icon={icon} enterKeyHint="search" />;
}
