import { buildLogoSvg } from '@/graphics/buildLogoSvg';
import type { Localizer } from '@/i18n/localizer';
import type { ReportAuthor } from '@/types/settings';
import { markup, trustMarkup, type Markup } from './markup';

type PageHeader = { title: string; subtitle: string; author: ReportAuthor };

function buildAuthor({ businessName, phone }: ReportAuthor, { t }: Localizer): Markup | null {
  if (businessName.trim() === '' && phone.trim() === '') return null;
  return markup`<div class="author">
    <p class="secondary">${t('report.preparedBy')}</p><b>${businessName}</b><p class="secondary">${phone}</p>
  </div>`;
}

export function buildPageHeader({ title, subtitle, author }: PageHeader, localizer: Localizer): Markup {
  return markup`<header>
    <div class="logo">${trustMarkup(buildLogoSvg())}</div>
    <div class="title"><h1>${title}</h1><p class="secondary">${subtitle}</p></div>
    ${buildAuthor(author, localizer)}
  </header>`;
}
