"""The column names of course lists, in English, Korean and Japanese."""

from collections.abc import Sequence

from pinward.importers.csv_tables import ColumnNames
from pinward.importers.errors import ImportFileError

_COLUMN_NAMES = {
    "name": "name, course name, golf course name, club name, facility name, business name, "
    "golf course, course, club, 골프장명, 사업장명, 업소명, 시설명, 상호, 상호명, "
    "명칭, 이름, 골프장, ゴルフ場名, 名称",
    "alternate_name": "alternate name, alternate names, alt name, english name, name en, "
    "영문명, 별칭, ふりがな",
    "region": "region, province, prefecture, state, county, city, "
    "지역, 시도, 시도명, 시군명, 都道府県",
    "address": "address, street address, 도로명주소, 소재지도로명주소, 도로명전체주소, "
    "주소, 소재지, 지번주소, 소재지지번주소, 소재지전체주소, 住所, 所在地",
    "hole_count": "hole count, holes, number of holes, no of holes, 홀수, 홀, 총홀수, ホール数",
    "lat": "latitude, lat, 위도, WGS84위도, 緯度",
    "lng": "longitude, lng, lon, long, 경도, WGS84경도, 経度",
    "x": "x, easting, 좌표정보(X), X좌표, 좌표X",
    "y": "y, northing, 좌표정보(Y), Y좌표, 좌표Y",
    "status": "status, business status, 영업상태명, 영업상태, 상세영업상태명, 운영상태, 상태",
    "licence": "세부종류, 세부업종명",
    "phone": "phone, telephone, phone number, tel, 전화번호, 소재지전화, 연락처, 電話番号",
    "website": "website, url, homepage, 홈페이지, 홈페이지주소",
    "id": "osm id, id",
}


def build_column_names(mappings: Sequence[str]) -> tuple[ColumnNames, list[str]]:
    """Apply `FIELD=HEADER` mappings; return the names and the fields that a file must have."""
    column_names = {field: names.split(", ") for field, names in _COLUMN_NAMES.items()}
    required = ["name"]
    for mapping in mappings:
        field, _, header = (part.strip() for part in mapping.partition("="))
        if field not in column_names or not header:
            raise ImportFileError(
                f"--column '{mapping}' is not FIELD=HEADER. "
                f"The fields are {', '.join(column_names)}."
            )
        column_names[field] = [header]
        required.append(field)
    return column_names, required
