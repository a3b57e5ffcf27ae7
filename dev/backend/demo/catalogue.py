"""The demo courses. Every name, address and phone number is invented."""

from dev.backend.demo.routings import LAKESIDE, VALLEY, WOODLAND, Routing
from dev.backend.demo.specs import CourseDesign, CourseSpec, LayoutDesign
from pinward.geo.schemas import Position


def _name_layouts(**routings: Routing) -> tuple[LayoutDesign, ...]:
    return tuple(LayoutDesign(name, routing) for name, routing in routings.items())


PINE_LAKE = CourseSpec(
    name="Pine Lake",
    korean_name="파인레이크 컨트리클럽",
    region="Gyeonggi",
    location=Position(lat=37.2050, lng=127.3350),
    design=CourseDesign(
        _name_layouts(Lake=LAKESIDE, Pine=WOODLAND, Valley=VALLEY),
        bearing_deg=20,
        base_elevation_m=112,
        has_green_scans=True,
    ),
    booking_url="https://pinelake.example.com/tee-times",
    booking_phone="+82 31-000-0127",
)

GRANITE_RIDGE = CourseSpec(
    name="Granite Ridge",
    korean_name="그래닛리지 골프클럽",
    region="Gyeonggi",
    location=Position(lat=37.2620, lng=127.3900),
    design=CourseDesign(
        _name_layouts(East=WOODLAND, West=LAKESIDE),
        bearing_deg=110,
        scale=1.03,
        inner_side=-1,
        has_two_greens=True,
        base_elevation_m=236,
    ),
    booking_phone="+82 31-000-0218",
)

WILLOW_BEND = CourseSpec(
    name="Willow Bend",
    korean_name="윌로우벤드 퍼블릭",
    region="Gyeonggi",
    location=Position(lat=37.1210, lng=127.4260),
    design=CourseDesign(_name_layouts(Willow=VALLEY), bearing_deg=250, scale=0.96, inner_side=-1),
    booking_url="https://willowbend.example.com/book",
)

UNMAPPED_COURSES = tuple(
    CourseSpec(name, korean_name, region, Position(lat=lat, lng=lng), booking_phone=phone)
    for name, korean_name, region, lat, lng, phone in (
        ("Maple Hollow", "메이플할로우 CC", "Gyeonggi", 37.3350, 127.2150, "+82 31-000-0342"),
        ("Silver Birch", "실버버치 컨트리클럽", "Gangwon", 37.7420, 127.7810, "+82 33-000-0455"),
        ("Crane Valley", "학골 CC", "Chungbuk", 36.9830, 127.7050, None),
        ("Camellia Coast", "동백해안 골프클럽", "Jeonnam", 34.7260, 127.1180, "+82 61-000-0561"),
        ("Moonrise Hills", "달오름힐스 GC", "Gyeongbuk", 35.8870, 129.1240, None),
        ("Basalt Links", "현무암 링크스", "Jeju", 33.3540, 126.3570, "+82 64-000-0673"),
    )
)

OVERSEAS_COURSES = (
    CourseSpec(
        name="Momiji Highlands",
        korean_name="모미지 하이랜드",
        region="Tochigi",
        location=Position(lat=36.7120, lng=139.8420),
        country="JP",
        time_zone="Asia/Tokyo",
        design=CourseDesign(
            _name_layouts(Out=VALLEY, In=WOODLAND),
            bearing_deg=300,
            scale=1.02,
            has_two_greens=True,
            base_elevation_m=310,
        ),
        booking_url="https://momiji.example.com/reserve",
        trip_notes="Two hours by car from Narita. Play stops for a 45-minute lunch between the "
        "nines, so allow the whole day. Wear a jacket on arrival. The maples peak in early "
        "November, and the course closes on snow days in January and February.",
    ),
    CourseSpec(
        name="Lotus River",
        korean_name="로터스리버 골프클럽",
        region="Chiang Mai",
        location=Position(lat=18.8420, lng=99.1260),
        country="TH",
        time_zone="Asia/Bangkok",
        design=CourseDesign(
            _name_layouts(Lotus=LAKESIDE, River=WOODLAND), bearing_deg=70, inner_side=-1
        ),
        booking_url="https://lotusriver.example.com/book",
        booking_phone="+66 53-000-014",
        trip_notes="Thirty minutes from Chiang Mai airport. Each golfer takes a caddie; tip in "
        "cash after the round. November to January is cool and dry. Avoid March and April, when "
        "the air is smoky.",
    ),
    CourseSpec(
        name="Hải Âu Dunes",
        korean_name="하이어우 듄스",
        region="Đà Nẵng",
        location=Position(lat=15.9410, lng=108.2620),
        country="VN",
        time_zone="Asia/Ho_Chi_Minh",
        design=CourseDesign(
            _name_layouts(Dunes=WOODLAND, Lagoon=LAKESIDE), bearing_deg=160, scale=1.04
        ),
        booking_url="https://haiau.example.com/book",
        trip_notes="Twenty-five minutes from Da Nang airport, on the road to Hoi An. The sea "
        "breeze rises after 11:00, so book early. February to August is dry; October and "
        "November bring storms.",
    ),
    CourseSpec(
        name="Narra Hills",
        korean_name="나라힐스 컨트리클럽",
        region="Pampanga",
        location=Position(lat=15.1520, lng=120.4810),
        country="PH",
        time_zone="Asia/Manila",
        design=CourseDesign(_name_layouts(Narra=LAKESIDE), bearing_deg=210, scale=1.01),
        booking_phone="+63 45-000-0190",
        trip_notes="Twenty minutes from Clark airport. Visitors play on weekdays and on weekend "
        "afternoons. December to April is the dry season. Bring pesos for the caddie and the "
        "halfway hut.",
    ),
    CourseSpec(
        name="Latte Stone Links",
        korean_name="라테스톤 링크스",
        region="Yigo",
        location=Position(lat=13.5420, lng=144.8720),
        country="GU",
        time_zone="Pacific/Guam",
        design=CourseDesign(_name_layouts(Ocean=WOODLAND), bearing_deg=40, inner_side=-1),
        booking_url="https://lattestone.example.com/book",
        trip_notes="Twenty minutes from the Tumon hotels, with a morning shuttle. There are no "
        "caddies. The trade wind blows from the east most of the year, and showers pass in "
        "minutes.",
    ),
    CourseSpec(
        name="Flame Tree Point",
        korean_name="플레임트리 포인트",
        region="Saipan",
        location=Position(lat=15.2380, lng=145.7850),
        country="MP",
        time_zone="Pacific/Saipan",
        design=CourseDesign(_name_layouts(Cliff=LAKESIDE), bearing_deg=200, inner_side=-1),
        booking_phone="+1 670-555-0142",
        trip_notes="Twenty-five minutes from the airport. The flame trees bloom from April to "
        "July. Putts break towards the sea more than they seem to. Bring spare balls: the shop "
        "is small.",
    ),
    CourseSpec(
        name="Champa Garden",
        korean_name="참파가든 골프클럽",
        region="Vientiane",
        location=Position(lat=18.0420, lng=102.7230),
        country="LA",
        time_zone="Asia/Vientiane",
        design=CourseDesign(_name_layouts(Champa=VALLEY), bearing_deg=130, scale=1.02),
        booking_phone="+856 21-000-018",
        trip_notes="Thirty minutes from central Vientiane. Tee times are easy to get, even on "
        "the day. November to February is mild and dry. Cards work in the clubhouse, but tips "
        "are in cash.",
    ),
    CourseSpec(
        name="Hornbill Valley",
        korean_name="혼빌밸리 컨트리클럽",
        region="Sabah",
        location=Position(lat=6.0720, lng=116.2140),
        country="MY",
        time_zone="Asia/Kuching",
        design=CourseDesign(_name_layouts(Jungle=VALLEY), bearing_deg=340, inner_side=-1),
        booking_url="https://hornbill.example.com/book",
        trip_notes="Forty minutes from Kota Kinabalu airport. Thunderstorms build after 14:00, "
        "and a siren stops play, so start by 08:00. Keep food zipped away from the monkeys.",
    ),
)

COURSES = (PINE_LAKE, GRANITE_RIDGE, WILLOW_BEND, *UNMAPPED_COURSES, *OVERSEAS_COURSES)
