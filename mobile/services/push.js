import { haptics } from './haptics';
import { toast } from './toast';

/**
 * The phone's side of push, in its local version: notices come over the socket while the app is open.
 * To reach a closed app, give the vendor's device token here and set PUSH_MODULE on the server.
 */
export const push = {
  /** Resolves to the token that the server's push module needs, or null. */
  registerToken: async () => null,

  /** Shows `{title, message, icon, tone, onPress}` as a banner. */
  notify(_userId, banner) {
    haptics.tap();
    toast.show(banner);
  },
};
