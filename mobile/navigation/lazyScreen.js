import { Screen } from '../components/common';
import { lazyComponent } from '../components/common/lazyComponent';

const BlankScreen = ({ children }) => <Screen title=" ">{children}</Screen>;

/** A screen whose code and strings load on first use. */
export const lazyScreen = (load) =>
  lazyComponent(async () => (await Promise.all([load(), import('../localization/later')]))[0], BlankScreen);
