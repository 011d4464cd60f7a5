import type { OperatorRole } from '../../db/schema/operators.ts';
import type { ConsoleText } from '../../i18n/console/console-text.ts';
import type { IconName } from './view.ts';

interface Section {
  name: keyof ConsoleText['sections'];
  href: string;
  iconName: IconName;
  isForScanners?: boolean;
}

const SECTIONS: Section[] = [
  { name: 'overview', href: '/console/overview', iconName: 'gridOutline' },
  { name: 'checkIn', href: '/console/check-in', iconName: 'scanOutline', isForScanners: true },
  { name: 'manifest', href: '/console/manifest', iconName: 'boatOutline', isForScanners: true },
  { name: 'sales', href: '/console/sales', iconName: 'receiptOutline' },
  { name: 'leads', href: '/console/leads', iconName: 'chatbubblesOutline' },
  { name: 'products', href: '/console/products', iconName: 'compassOutline' },
  { name: 'identity', href: '/console/identity', iconName: 'idCardOutline' },
  { name: 'partners', href: '/console/partners', iconName: 'peopleOutline' },
  { name: 'payouts', href: '/console/payouts', iconName: 'walletOutline' },
  { name: 'audit', href: '/console/audit', iconName: 'timeOutline' },
];

const MENU_SECTION: Section = { name: 'menu', href: '/console/menu', iconName: 'menuOutline' };
const MAX_SECTION_TAB_COUNT = 4;

/** The links of the sidebar, and of the tab bar that replaces it on a phone. */
export function buildNavigation(role: OperatorRole, text: ConsoleText, currentUrl: string) {
  const toLink = ({ name, href, iconName }: Section) => ({
    label: text.sections[name],
    href,
    iconName,
    isCurrent: currentUrl.startsWith(href),
  });
  const links = SECTIONS.filter((section) => role === 'admin' || section.isForScanners).map(toLink);
  const sectionTabs = links.slice(0, MAX_SECTION_TAB_COUNT);
  const menuTab = { ...toLink(MENU_SECTION), isCurrent: !sectionTabs.some((tab) => tab.isCurrent) };
  return { links, tabs: [...sectionTabs, menuTab] };
}
