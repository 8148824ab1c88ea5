/*
 * Native stacks keep an inactive screen's layout. On web React Navigation sets
 * `display: none`, so FlashList measures every row as 0 px high, mounts all rows
 * and loses its scroll offset: https://github.com/Shopify/flash-list/issues/2231
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
