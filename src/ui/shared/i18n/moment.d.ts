declare module 'moment/locale/nl';
