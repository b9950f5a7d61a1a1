/** The backend serves the browser build, so the API is where the page is. */
export const API_ORIGIN: string = window.location.origin;
