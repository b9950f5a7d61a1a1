import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { palette } from '../../theme';
import ListRow from '../common/ListRow';

interface Props {
  title: string;
  badge?: ReactNode;
  checked: boolean;
  onPress(): void;
}

export default function CheckRow({ checked, ...row }: Props) {
  const Box = checked ? SquareCheck : Square;
  return (
    <ListRow {...row} role="checkbox" aria-checked={checked}>
      <Box size={22} color={checked ? palette.gold : palette.secondary} />
    </ListRow>
  );
}
