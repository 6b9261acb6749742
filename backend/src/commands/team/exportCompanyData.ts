import type { EncodedFile } from '@tonnebook/shared/files';
import type { MemberContext } from '../../services/context';
import { buildCompanyArchive } from '../../services/team/companyArchive';

export async function exportCompanyData({ tenantId, today }: MemberContext): Promise<EncodedFile> {
  const archive = await buildCompanyArchive(tenantId);
  return {
    fileName: `tonnebook-export-${today}.zip`,
    mimeType: 'application/zip',
    base64: archive.toString('base64'),
  };
}
