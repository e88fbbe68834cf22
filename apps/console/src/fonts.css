/* Also built as /fonts.css, for the pages that the server writes itself. */
@import '@fontsource/outfit/400.css';
@import '@fontsource/outfit/500.css';
@import '@fontsource/outfit/600.css';
