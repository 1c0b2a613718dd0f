body {
  margin: 0;
  font:
    16px/1.55 system-ui,
    sans-serif;
  color: #1d2329;
}
a {
  color: #a3121f;
}
h1 {
  font-size: 1.6rem;
  line-height: 1.25;
}
.ust {
  padding: 18px 24px;
  background: #a3121f;
  color: #fff;
  font-size: 1.25rem;
  font-weight: 700;
}
.ust a {
  color: inherit;
  text-decoration: none;
}
.ust ul,
.alt ul {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 20px;
  margin: 10px 0 0;
  padding: 0;
  list-style: none;
  font-size: 0.9rem;
  font-weight: 500;
}
.sayfa {
  display: flex;
  flex-wrap: wrap;
  gap: 40px;
  max-width: 1040px;
  margin: auto;
  padding: 24px;
}
main {
  flex: 3 1 420px;
  min-width: 0;
}
aside {
  flex: 1 1 200px;
  font-size: 0.9rem;
}
.kart {
  padding: 14px 0;
  border-bottom: 1px solid #dde1e5;
}
.kart h3,
.kart p {
  margin: 4px 0;
}
.meta {
  color: #5b6670;
  font-size: 0.85rem;
}
.sayfalama,
.paylas {
  display: flex;
  gap: 14px;
  margin-top: 20px;
}
.tablo {
  width: 100%;
  border-collapse: collapse;
}
.tablo td {
  padding: 6px 10px;
  border: 1px solid #dde1e5;
}
.alt {
  padding: 18px 24px;
  background: #f1f3f5;
  color: #4a545d;
  font-size: 0.85rem;
}
.sayac {
  margin-left: 12px;
}
