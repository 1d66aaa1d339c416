import { createRequiredContext } from '../../contexts/createRequiredContext';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

const [CloseProvider, useCloseMenu] = createRequiredContext<() => void>('menu');

/** A sheet of MenuRows. */
export function MenuSheet({ children, ...props }: SheetProps) {
  return (
    <Sheet {...props}>
      <CloseProvider value={props.onClose}>{children}</CloseProvider>
    </Sheet>
  );
}

interface MenuRowProps extends ListRowProps {
  isDestructive?: boolean;
  onPress(): void;
}

/** A row that closes its menu, then acts. */
export function MenuRow({ isDestructive, onPress, ...props }: MenuRowProps) {
  const closeMenu = useCloseMenu();
  return (
    <ListRow
      titleColor={isDestructive ? 'error' : undefined}
      {...props}
      onPress={() => {
        closeMenu();
        onPress();
      }}
    />
  );
}
