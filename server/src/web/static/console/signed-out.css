/* The frame of the pages that need no session. */
.welcome {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 72px;
  margin: 12px;
  padding: 24px;
  border-radius: 28px;
  background:
    linear-gradient(rgb(2 24 72 / 60%), rgb(2 24 72 / 10%) 40%, rgb(2 24 72 / 75%) 75%),
    url('/static/console/welcome.jpg') center 40% / cover,
    var(--primary);
  color: #fff;
}
.welcome .brand,
.welcome .text-button {
  color: inherit;
}
.welcome img {
  border: 2px solid #fff;
  border-radius: 12px;
}
.welcome .text-button {
  position: absolute;
  top: 22px;
  right: 24px;
}
.welcome-tagline {
  max-width: 480px;
  font-size: 24px;
  font-weight: 700;
  line-height: 1.25;
}
.signed-out main {
  width: 100%;
  max-width: 440px;
  margin: auto;
  padding: 16px 20px;
}

@media screen and (min-width: 900px) {
  .signed-out {
    display: grid;
    grid-template-columns: 1fr 1fr;
    min-height: 100vh;
  }
  .welcome {
    padding: 24px 40px 48px;
  }
  .welcome-tagline {
    font-size: 38px;
  }
}
