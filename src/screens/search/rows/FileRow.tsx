import type { ReactElement } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import type { FileHit } from '../../../search/files/fileIndex';
import { useSearchActions } from '../useSearchActions';
import { describeFile, getFileIcon } from './describeFile';
import { HighlightedText } from './HighlightedText';

interface FileRowProps {
  file: FileHit;
  query: string;
}

export function FileRow({ file, query }: FileRowProps): ReactElement {
  const { openFile } = useSearchActions();
  return (
    <ListRow
      title={<HighlightedText text={file.name} query={query} />}
      subtitle={describeFile(file)}
      maxLineCount={1}
      leading={<IconTile icon={getFileIcon(file.mime)} />}
      onPress={() => openFile(file)}
    />
  );
}
