import type { Theme } from '@/constants/themes';
import type { DraftFile } from '@/data/draft/draft';
import { useAppData } from '@/hooks/use-app-data';
import { getFileExtension } from '@/lib/file-extension';
import { formatByteSize, formatCount } from '@/lib/format';
import { preventLineBreaks } from '@/lib/text';

import { DocumentCard } from './document-card';
import { PagesRow } from './pages-row';
import { RemoveButton } from './remove-button';

function getFormatLabel({ name, format }: DraftFile): string {
  const extension = getFileExtension(name);
  if (format === 'text') return ['md', 'markdown'].includes(extension) ? 'MD' : 'TXT';
  if (format) return format.toUpperCase();
  return /^[a-z]{1,4}$/.test(extension) ? extension.toUpperCase() : 'File';
}

interface FileCardProps {
  file: DraftFile;
  theme: Theme;
  disabled: boolean;
}

export function FileCard({ file, theme, disabled }: FileCardProps) {
  const { removeFile } = useAppData().draft;
  const formatLabel = getFormatLabel(file);
  const pageCountLabels = file.outline
    ? [preventLineBreaks(formatCount(file.outline.pageCount, 'page'))]
    : [];

  return (
    <DocumentCard
      theme={theme}
      formatLabel={formatLabel}
      name={file.name}
      details={[formatLabel, formatByteSize(file.sizeBytes), ...pageCountLabels].join(' · ')}
      rejection={file.rejection}
      removeButton={
        <RemoveButton label="Remove file" disabled={disabled} onPress={() => void removeFile()} />
      }
    >
      {file.format === 'pdf' && !file.rejection && <PagesRow file={file} disabled={disabled} />}
    </DocumentCard>
  );
}
