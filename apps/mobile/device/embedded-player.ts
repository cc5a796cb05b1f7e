export interface EmbeddedPlayerProps {
  url: string;
  title: string;
  onError: () => void;
}
