import type { ReactElement } from 'react';
import type { Phone } from '../phone/start-phone';
import { ControlGroup } from './controls';

type SharedFile = Phone['files']['sharedFiles'][number];

/** The fake printer and the view capture produce data URIs, which a browser opens only as blobs. */
async function openSharedFile({ content, mimeType }: SharedFile): Promise<void> {
  const isDataUri = typeof content === 'string' && content.startsWith('data:');
  const blob = isDataUri ? await (await fetch(content)).blob() : new Blob([content as BlobPart], { type: mimeType });
  window.open(URL.createObjectURL(blob));
}

export function OutputList({ phone: { files, links } }: { phone: Phone }): ReactElement {
  return (
    <ControlGroup title="Shared and opened">
      {files.sharedFiles.length + links.openedUrls.length === 0 && (
        <p className="hint">Files that the app shares and links that it opens appear here.</p>
      )}
      <ul className="outputs">
        {files.sharedFiles.map((file, index) => (
          <li key={`file-${index}`}>
            <button onClick={() => void openSharedFile(file)}>{file.title}</button>
          </li>
        ))}
        {links.openedUrls.map((url, index) => (
          <li key={`link-${index}`}>
            <a href={url} target="_blank" rel="noreferrer">
              {url}
            </a>
          </li>
        ))}
      </ul>
    </ControlGroup>
  );
}
