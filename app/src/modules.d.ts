// Imported only for their effect.
declare module '*.css';
declare module 'moment/locale/es';
