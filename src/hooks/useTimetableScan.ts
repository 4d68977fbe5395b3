import { useEffect, useRef, useState } from 'react';
import type { ScannedEntry } from '../lib/api/types';
import { compressPhoto } from '../services/photoCompression';
import type { Photo, PhotoEdit } from '../services/types';
import { useServices } from '../store/ServicesContext';
import { useAccount } from '../store/SessionProvider';

type Edit = Pick<PhotoEdit, 'rotationDegrees' | 'crop'>;

type TimetableScan = {
  stage: 'idle' | 'compressing' | 'reading';
  scanPhoto: (edit: Edit) => Promise<ScannedEntry[] | 'failed' | 'cancelled'>;
  cancelScan: () => void;
};

/** Uploads a crop of `photo`. Unmounting cancels the scan and deletes the photo's file. */
export function useTimetableScan(photo: Photo): TimetableScan {
  const services = useServices();
  const { api, files } = services;
  const { token, engine } = useAccount();
  const [stage, setStage] = useState<TimetableScan['stage']>('idle');
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(
    () => () => {
      controllerRef.current?.abort();
      files.deleteFile(photo.uri);
    },
    [files, photo.uri]
  );

  async function readEntries(edit: Edit, signal: AbortSignal): Promise<ScannedEntry[]> {
    const uri = await compressPhoto(services, photo.uri, edit);
    try {
      if (!signal.aborted) setStage('reading');
      return await api.scanImage(await files.openFile(uri), { token, signal });
    } finally {
      files.deleteFile(uri);
    }
  }

  return {
    stage,

    async scanPhoto(edit) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setStage('compressing');
      try {
        return await readEntries(edit, signal);
      } catch {
        if (signal.aborted) return 'cancelled';
        // A sync finds out whether the phone is offline or the session has ended.
        void engine.syncNow();
        return 'failed';
      }
    },

    cancelScan() {
      controllerRef.current?.abort();
      setStage('idle');
    }
  };
}
