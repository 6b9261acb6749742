import { html, type SafeHtml } from '@tonnebook/shared/html';
import type { Tenant } from '@tonnebook/shared/records/team';
import { IMAGE_SIZES } from './galleryImages';

interface LinkPreview {
  title: string;
  description: string;
  /** The page's URL. Its preview image is one segment below. */
  url: string;
}

export function renderPreviewTags(
  tenant: Tenant,
  { title, description, url }: LinkPreview,
): SafeHtml {
  const { width, height } = IMAGE_SIZES.preview;
  return html`<meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:image" content="${url}/preview.jpg" />
    <meta property="og:image:type" content="image/jpeg" />
    <meta property="og:image:width" content="${width}" />
    <meta property="og:image:height" content="${height}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${tenant.name}" />
    <meta name="twitter:card" content="summary_large_image" />
    <meta name="description" content="${description}" />`;
}
