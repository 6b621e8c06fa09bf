import { createContext, type Dispatch, type ReactNode, type SetStateAction } from 'react';

export interface LayerEntry {
  id: string;
  label: string;
  isVisible: boolean;
  content: ReactNode;
  onClose: () => void;
}

/** Updates the layers of the nearest `LayerHost`, which are in opening order. */
export const SetLayersContext = createContext<Dispatch<SetStateAction<LayerEntry[]>> | null>(null);

/** Whether a layer is open above the screen or layer that contains the consumer. */
export const IsCoveredContext = createContext(false);
