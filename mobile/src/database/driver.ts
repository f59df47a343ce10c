export type OpenDatabase = () => void;
