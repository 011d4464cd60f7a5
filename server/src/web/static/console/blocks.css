/* The blocks that console pages are made of, apart from tables and forms. */
.value {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  max-width: 100%;
  vertical-align: middle;
}
.value > span {
  min-width: 0;
}
.value img {
  flex: none;
  border-radius: 12px;
  background: var(--neutral-tint);
  object-fit: cover;
}
.value .caption,
.link-text .caption,
.timeline .caption {
  display: block;
}
.detail-row {
  padding: 6px 0;
}
.detail-row dd {
  overflow-wrap: anywhere;
}

.hero {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding: 20px;
  border-radius: 24px;
  background:
    radial-gradient(circle at 92% 0, rgb(255 255 255 / 9%) 0 130px, transparent 131px),
    radial-gradient(circle at 0 100%, rgb(255 255 255 / 9%) 0 80px, transparent 81px),
    var(--primary);
  color: #fff;
}
.hero-value {
  font-size: 38px;
  font-weight: 700;
  line-height: 48px;
}
.hero-value span {
  font-size: 16px;
  font-weight: 400;
}
.hero a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  margin-top: 12px;
  padding: 0 16px;
  border-radius: 16px;
  background: rgb(0 20 90 / 32%);
  color: inherit;
  font-size: 15px;
}
.hero a span {
  flex: 1;
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.stats > div {
  display: flex;
  flex: 1 1 80px;
  flex-direction: column;
  justify-content: space-between;
  padding: 12px;
  border-radius: 16px;
}
.stats .plain {
  background: var(--surface);
}
.stats dt {
  color: var(--neutral);
  font-size: 13px;
}
.stats dd {
  font-size: 18px;
  font-weight: 700;
  line-height: 28px;
}

.link-list {
  display: grid;
  gap: 8px;
}
.link-list a {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  color: var(--text);
  text-decoration: none;
}
.link-list a:hover {
  background: var(--surface);
}
.link-list a > .ionicon {
  color: var(--text-secondary);
}
.link-text {
  flex: 1;
  min-width: 0;
  font-size: 15px;
}
.link-count {
  font-size: 20px;
}

.chips,
.tabs {
  display: flex;
  overflow-x: auto;
  scrollbar-width: none;
}
.chips {
  gap: 8px;
  margin: -4px -16px;
  padding: 4px 16px;
}
.chips a,
.tabs a {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  color: var(--neutral);
  text-decoration: none;
  white-space: nowrap;
}
.chips a {
  border: 1px solid var(--border);
}
.chips [aria-current='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.tabs {
  align-self: start;
  max-width: 100%;
  padding: 3px;
  border-radius: 25px;
  background: #f1f5f9;
}
.tabs [aria-current='page'] {
  background: var(--background);
  box-shadow: 0 1px 3px rgb(17 24 39 / 15%);
  color: var(--primary);
}

.timeline {
  margin: 0;
  padding: 0;
  list-style: none;
}
.timeline li {
  display: flex;
  gap: 10px;
}
.timeline li:not(:last-child) {
  padding-bottom: 14px;
  background: linear-gradient(var(--border), var(--border)) 9px 22px / 2px 100% no-repeat;
}
.timeline .ionicon {
  color: #15ab64;
  font-size: 16px;
}

.images {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
  gap: 16px;
}
.images figure {
  margin: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.images img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  background: var(--neutral-tint);
  object-fit: cover;
}
.images .document {
  grid-column: 1 / -1;
}
.images .document img {
  max-height: 320px;
  object-fit: contain;
}
.images figcaption {
  display: grid;
  gap: 8px;
  padding: 12px;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 32px 16px;
  text-align: center;
}
.empty-state p {
  max-width: 380px;
  text-wrap: balance;
  margin-bottom: 8px;
}
.empty-state-art {
  display: grid;
  place-items: center;
  width: 148px;
  height: 148px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: #f3f7ff;
}

@media (max-width: 699px) {
  /* Four figures form two rows of two. */
  .stats:has(> :nth-child(4)) > div {
    flex-basis: 40%;
  }
}

@media (max-height: 700px) {
  .empty-state {
    padding-block: 0;
  }
  .empty-state-art {
    width: 88px;
    height: 88px;
    margin-bottom: 0;
  }
  .empty-state-art .badge {
    font-size: 26px;
  }
}

@media screen and (min-width: 900px) {
  .chips {
    flex-wrap: wrap;
  }
  .stats > div {
    padding: 14px 16px;
  }
  .stats dd {
    font-size: 22px;
  }
}
