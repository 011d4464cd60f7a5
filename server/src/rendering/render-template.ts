import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import * as ionicons from 'ionicons/icons';

const eta = new Eta({
  views: fileURLToPath(new URL('../web/templates', import.meta.url)),
  cache: true,
});

/** The inline SVG of an Ionicon, which the package exports as a data URI. */
function renderIcon(name: keyof typeof ionicons): string {
  return String(ionicons[name]).replace(/^data:.*?<svg/, '<svg aria-hidden="true"');
}

/**
 * Renders web/templates/`name`.eta. `<%= %>` escapes its value, and
 * `<%~ it.renderIcon('calendarOutline') %>` draws an icon.
 */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, { ...data, renderIcon });
}
