import { useAppNavigation } from '../../navigation/routes';

const SEND_ROUTES = { Invoice: 'SendInvoice', Proposal: 'SendProposal' } as const;

/** Returns how to leave a saved document's form: to its screen, and from there on to sending. */
export function useDocumentExit(
  route: 'Invoice' | 'Proposal',
  isNew: boolean,
): (id: string, isSending: boolean) => () => void {
  const navigation = useAppNavigation();
  return (id, isSending) => () => {
    if (isNew) navigation.replace(route, { id });
    else navigation.goBack();
    if (isSending) navigation.navigate(SEND_ROUTES[route], { id });
  };
}
