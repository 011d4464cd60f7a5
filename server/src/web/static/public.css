/* A partner's page, the product page and the inquiry form. */
.customer-page:has(.wide-page) {
  max-width: 1080px;
}
.wide-page,
.columns,
.product-details {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 24px;
}
:is(ul, ol)[class] {
  margin: 0;
  padding: 0;
  list-style: none;
}
.button {
  overflow-wrap: anywhere;
}
.price {
  color: var(--text);
  font-size: 17px;
  font-weight: 600;
}
.detail-row:has(.price) dt {
  flex: initial;
}
.detail-row .price {
  flex: none;
}
.verified {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  font-size: 12px;
  font-weight: 600;
}
.text-link {
  display: inline-block;
  margin: -9px 0 -11px;
  padding: 11px 0;
}

.partner-line {
  display: flex;
  align-items: center;
  gap: 12px;
}
.partner-line > * {
  min-width: 0;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-text);
  font-size: 20px;
  font-weight: 600;
}
.partner-link {
  color: var(--text);
}
.partner-link .caption {
  display: block;
  font-weight: 400;
}
.partner-link .ionicon {
  margin-left: auto;
  color: var(--primary);
}

.partner-hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow: hidden;
  border-radius: 24px;
  background: var(--primary);
  color: #fff;
}
.partner-hero > img {
  width: 100%;
  height: 168px;
  object-fit: cover;
}
.partner-hero > div {
  padding: 18px 20px 20px;
}
.partner-hero .partner-line {
  gap: 10px;
  margin-bottom: 4px;
}
.partner-hero > img + div .partner-line {
  align-items: flex-end;
  margin-top: -50px;
}
.partner-hero .avatar {
  width: 68px;
  height: 68px;
  border: 4px solid var(--primary);
  background: var(--background);
  font-size: 28px;
}

.product-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px 12px;
}
.product-card {
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100%;
  color: var(--text);
  font-weight: 400;
}
.product-card:hover {
  text-decoration: none;
}
.product-card:hover h3 {
  color: var(--primary);
}
:is(.product-card, .partner-link):active {
  opacity: 0.6;
}
.product-card h3 {
  font-size: 15px;
  line-height: 20px;
}
.price-line {
  display: flex;
  flex-direction: column;
  margin-top: auto;
}
.product-card-photo {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  margin-bottom: 6px;
  overflow: hidden;
  border-radius: 20px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 28px;
}
.product-card-photo img,
.gallery img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.product-card-photo .pill {
  position: absolute;
  top: 8px;
  left: 8px;
  background: var(--background);
  color: var(--text);
}

.gallery {
  display: flex;
  gap: 8px;
  margin: 0 -16px -6px;
  padding: 0 16px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.gallery figure {
  position: relative;
  flex: 1 0 92%;
  aspect-ratio: 5 / 4;
  max-height: 420px;
  margin: 0;
  overflow: hidden;
  border-radius: 20px;
  background: var(--primary-tint);
  scroll-snap-align: center;
}
.gallery figcaption {
  position: absolute;
  right: 10px;
  bottom: 10px;
  background: rgb(8 15 30 / 75%);
  color: #fff;
}
.tags[class] {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 4px;
}
.checklist {
  display: grid;
  gap: 8px 16px;
}
.checklist li,
.icon-list li {
  display: flex;
  gap: 10px;
}
.checklist li > *,
.icon-list li > * {
  min-width: 0;
}
.checklist .ionicon {
  height: 22px;
  color: var(--text-secondary);
}
.checklist.included {
  grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
}
.checklist.included .ionicon {
  color: var(--primary);
}
.icon-list {
  display: grid;
  gap: 16px;
}
.icon-list li > .ionicon {
  width: 22px;
  height: 22px;
  color: var(--primary);
}
.icon-list h3 {
  font-size: 15px;
}
.how-to-book {
  border: 0;
  background: var(--primary-tint);
}

.inquiry-card {
  border-radius: 24px;
  scroll-margin-top: 16px;
}
.inquiry-card > p {
  margin-top: -6px;
}
.inquiry-form :is(select, input[type='date']) {
  /* Safari otherwise ignores the height and width of these controls. */
  appearance: none;
}
.inquiry-form select {
  padding-right: 40px;
  background: url('/static/chevron.svg') right 14px center / 16px no-repeat;
  text-overflow: ellipsis;
}
.inquiry-form input[type='date'] {
  height: 50px;
  padding-right: 8px;
}
.field-pair {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  gap: 12px;
}
.consent {
  display: flex;
  gap: 12px;
  min-height: 44px;
  font-size: 14px;
  line-height: 20px;
}
.consent label {
  min-width: 0;
}
.consent a {
  text-decoration: underline;
}

.action-bar {
  position: fixed;
  inset: auto 0 0;
  display: flex;
  align-items: center;
  gap: 20px;
  padding: 14px 20px max(14px, env(safe-area-inset-bottom));
  border-radius: 28px 28px 0 0;
  background: var(--background);
  box-shadow: 0 -8px 20px -4px rgb(17 24 39 / 10%);
}
.action-bar.concealed {
  visibility: hidden;
}
.action-bar .price {
  display: block;
  font-size: 20px;
  line-height: 26px;
}
.action-bar .button {
  flex: 1;
}

@media (min-width: 375px) {
  .price-line {
    flex-flow: row wrap;
    align-items: baseline;
    gap: 0 4px;
  }
}
@media (min-width: 600px) {
  .product-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 28px 20px;
  }
}
@media (min-width: 860px) {
  .wide-page {
    gap: 36px;
  }
  .wide-page h1 {
    font-size: 34px;
    line-height: 42px;
  }
  .wide-page h2 {
    font-size: 21px;
    line-height: 28px;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr) 420px;
    gap: 56px;
  }
  .partner-hero:has(> img) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: center;
  }
  .partner-hero > img {
    order: 1;
    height: 340px;
  }
  .partner-hero > div {
    padding: 32px 40px;
  }
  .partner-hero > img + div .partner-line {
    align-items: center;
    margin-top: 0;
  }
  .product-card-photo {
    aspect-ratio: 4 / 3;
  }
  .gallery {
    margin: 0;
    padding: 0;
    scrollbar-width: thin;
  }
  .gallery figure {
    flex-basis: 26%;
    height: 380px;
    aspect-ratio: auto;
    scroll-snap-align: start;
  }
  .gallery figure:first-child {
    flex-basis: 46%;
  }
  .ask-panel {
    align-items: center;
    padding: 40px 40px 40px 56px;
    border-radius: 24px;
    background: var(--primary-tint);
  }
  .ask-panel .icon-list {
    gap: 28px;
  }
  .ask-panel .secondary {
    color: var(--neutral);
  }
  .action-bar {
    display: none;
  }
}
@media (min-width: 860px) and (min-height: 800px) {
  .product-details + .card {
    position: sticky;
    top: 16px;
  }
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
