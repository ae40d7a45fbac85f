/** Holds a file while it is written or open. Launch deletes what a kill left. */
export const TEMPORARY_DIRECTORY = 'archives';

export function getTemporaryPath(uuid: string): string {
  return `${TEMPORARY_DIRECTORY}/${uuid}`;
}
